"""Why a file or a cell is refused. Each `code` is a key of `locales/*/imports.toml`."""

from fixlane.imports.limits import MAX_FILE_MEGABYTES, MAX_ROW_COUNT


class InvalidFileError(Exception):
    """The file as a whole cannot be imported."""

    def __init__(self, code: str, **values: object) -> None:
        super().__init__(code)
        self.code = code
        self.values = values


class FileTooLargeError(InvalidFileError):
    def __init__(self) -> None:
        super().__init__("file_too_large", megabytes=MAX_FILE_MEGABYTES)


class TooManyRowsError(InvalidFileError):
    def __init__(self) -> None:
        super().__init__("too_many_rows", thousands=MAX_ROW_COUNT // 1000)


class InvalidCellError(Exception):
    def __init__(self, code: str, **values: object) -> None:
        super().__init__(code)
        self.code = code
        self.values = values
