from fixlane.imports.line_index import LineIndex


def test_each_text_keeps_its_first_line():
    index, line_numbers = LineIndex(), list(range(5000))
    for line_number in line_numbers:
        index.claim_text(f"SKU-{line_number}", line_number)

    assert [index.claim_text(f"SKU-{number}", 9999) for number in line_numbers] == line_numbers
