from datetime import datetime

from sqlalchemy import func
from sqlalchemy.orm import Mapped, mapped_column

from taplet.database import Model


class TermsVersion(Model):
    __tablename__ = "terms_versions"

    version: Mapped[str] = mapped_column(primary_key=True)
    # The digest of the text, which is also the name of its file.
    sha256: Mapped[str]
    published_at: Mapped[datetime] = mapped_column(server_default=func.now(), index=True)
