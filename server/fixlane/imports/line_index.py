from array import array
from bisect import bisect_left

_BUCKET_COUNT = 256


class LineIndex:
    """The first line of each text, in 12 bytes per text. A `dict` would take about 100.

    It holds 64-bit hashes in sorted arrays, which the buckets keep short enough to insert into.
    """

    def __init__(self) -> None:
        self._buckets = [(array("q"), array("I")) for _ in range(_BUCKET_COUNT)]

    def claim_text(self, text: str, line_number: int) -> int:
        """Return the first line that claimed `text`, which is `line_number` if `text` is new."""
        text_hash = hash(text)
        hashes, line_numbers = self._buckets[text_hash % _BUCKET_COUNT]
        index = bisect_left(hashes, text_hash)
        if index == len(hashes) or hashes[index] != text_hash:
            hashes.insert(index, text_hash)
            line_numbers.insert(index, line_number)
        return line_numbers[index]
