MAX_FILE_MEGABYTES = 10
MAX_FILE_BYTES = MAX_FILE_MEGABYTES * 1024 * 1024
MAX_ROW_COUNT = 100_000
# An XLSX file is a ZIP archive, so its size alone does not bound the work of reading it.
MAX_UNCOMPRESSED_BYTES = 100 * 1024 * 1024
MAX_COLUMN_COUNT = 256
# How far down a file the header may be, below titles and blank rows.
HEADER_SEARCH_ROW_COUNT = 50
