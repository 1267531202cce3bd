from twoyes.api.schemas import InputSchema


class ExportQuery(InputSchema):
    time_zone: str = "UTC"
    """The IANA time zone of the file's times. An unknown one gives UTC. The header row names it."""
