from taplet.schemas import Schema


class Terms(Schema):
    version: str
    text: str
