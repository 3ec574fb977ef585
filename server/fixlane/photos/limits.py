"""What the server and `converter` share, so that the server does not load Pillow."""

MAX_FILE_BYTES = 10 * 1024 * 1024
MAX_PIXEL_COUNT = 16_000_000
# Resampling allocates memory per row and column, whatever the pixel count.
MAX_SIDE_LENGTH = 20_000

INVALID_IMAGE_EXIT_STATUS = 65
TOO_MANY_PIXELS_EXIT_STATUS = 66
