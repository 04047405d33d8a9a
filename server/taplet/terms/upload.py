import re
import unicodedata

import webencodings
from fastapi import UploadFile

from taplet.errors import ErrorCode, TapletError

_CONTROL_CHARACTER = re.compile(r"[\x00-\x08\x0e-\x1f]")
_SAVE_ADVICE = "save the terms as plain text in UTF-8"


async def read_terms_upload(file: UploadFile) -> str:
    """Return the file's text, in the same form whichever editor or system saved it."""
    media_type = (file.content_type or "").partition(";")[0].lower()
    if media_type != "text/plain" and not (file.filename or "").lower().endswith(".txt"):
        raise TapletError(
            ErrorCode.UNSUPPORTED_FILE, f"file is neither text/plain nor *.txt: {_SAVE_ADVICE}"
        )
    try:
        # A byte order mark, as Windows editors write it, overrides the default encoding.
        text, _ = webencodings.decode(await file.read(), "utf-8", errors="strict")
    except UnicodeDecodeError as error:
        raise TapletError(
            ErrorCode.UNSUPPORTED_FILE,
            f"file is not valid {error.encoding} at byte {error.start}: {_SAVE_ADVICE}",
        ) from error
    if match := _CONTROL_CHARACTER.search(text):
        raise TapletError(
            ErrorCode.UNSUPPORTED_FILE,
            f"file contains the control character U+{ord(match[0]):04X}: {_SAVE_ADVICE}",
        )

    lines = unicodedata.normalize("NFC", text).splitlines()
    normalized_text = "\n".join(line.rstrip() for line in lines).strip("\n")
    if not normalized_text:
        raise TapletError(ErrorCode.INVALID_REQUEST, "file contains no text")
    return normalized_text
