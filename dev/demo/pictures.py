"""Draws the JPEG files that stand in for a technician's photos."""

from io import BytesIO
from random import Random

from PIL import Image, ImageDraw

from fixlane.orders.schemas import OrderEquipment

IMAGE_SIZE = (1200, 900)


def draw_rating_plate(equipment: OrderEquipment) -> bytes:
    image = Image.new("RGB", IMAGE_SIZE, "#59636e")
    draw = ImageDraw.Draw(image)
    draw.rounded_rectangle((170, 170, 1030, 730), 28, "#dfe3e6", "#9aa3ab", 6)
    for center in [(210, 210), (990, 210), (210, 690), (990, 690)]:
        draw.circle(center, 13, "#8a939b")
    draw.text((250, 225), equipment.brand.upper(), "#1c2229", font_size=84)
    lines = [equipment.type, f"Model {equipment.model}", f"S/N {equipment.serial}"]
    draw.multiline_text((250, 350), "\n".join(lines), "#1c2229", font_size=44, spacing=18)
    for index, character in enumerate(f"{equipment.serial}" * 4):
        left = 250 + index * 14
        draw.rectangle((left, 570, left + 2 + ord(character) % 8, 670), "#1c2229")
    return _encode_jpeg(image)


def draw_circuit_board(random: Random) -> bytes:
    image = Image.new("RGB", IMAGE_SIZE, "#14603c")
    draw = ImageDraw.Draw(image)
    for top in range(30, 900, 28):
        left, bend = random.randint(0, 400), random.randint(450, 900)
        end = (bend + random.randint(80, 280), top + 28)
        draw.line([(left, top), (bend, top), (bend + 28, top + 28), end], "#2b8a5a", 6)
        draw.circle(end, 9, "#d9b45b")
    for left, top in [(140, 150), (520, 370), (180, 600), (820, 130)]:
        for pin_left in range(left + 12, left + 210, 26):
            draw.rectangle((pin_left, top - 18, pin_left + 12, top + 148), "#c9ced3")
        draw.rounded_rectangle((left, top, left + 220, top + 130), 8, "#1d2024")
    for center in [(900, 520), (1040, 600), (880, 720)]:
        draw.circle(center, 58, "#b9c0c7", "#22314f", 14)
    return _encode_jpeg(image)


def _encode_jpeg(image: Image.Image) -> bytes:
    buffer = BytesIO()
    image.save(buffer, "JPEG", quality=90)
    return buffer.getvalue()
