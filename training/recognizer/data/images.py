"""Decoding and resizing of image files."""

from pathlib import Path

import cv2
import numpy as np
from PIL import Image

from recognizer.constants import Array

OPAQUE_THRESHOLD = 128


def decode_rgba(path: Path, frame_position: float = 0) -> Array:
    """Decode `path`; `frame_position` (0 to 1) selects the frame of an animation."""
    try:
        with Image.open(path) as image:
            image.seek(int(getattr(image, "n_frames", 1) * frame_position))
            return np.asarray(image.convert("RGBA"))
    except OSError:
        # Pillow rejects the sprites that have an invalid iCCP checksum.
        pixels = cv2.imread(str(path), cv2.IMREAD_UNCHANGED)
        if pixels is None:
            raise
        return cv2.cvtColor(pixels, cv2.COLOR_BGRA2RGBA)


def trim_transparency(pixels: Array) -> Array:
    """Crop RGBA `pixels` to the opaque bounding box, or drop an alpha channel that is unused."""
    mask = (pixels[..., 3] > OPAQUE_THRESHOLD).astype(np.uint8)
    if mask.mean() > 0.98 or not mask.any():
        return np.ascontiguousarray(pixels[..., :3])
    left, top, width, height = cv2.boundingRect(mask)
    return np.ascontiguousarray(pixels[top : top + height, left : left + width])


def resize_to_fit(pixels: Array, longest_side: float) -> Array:
    height, width = pixels.shape[:2]
    scale = longest_side / max(height, width)
    size = (max(2, round(width * scale)), max(2, round(height * scale)))
    return cv2.resize(
        pixels, size, interpolation=cv2.INTER_AREA if scale < 0.65 else cv2.INTER_LINEAR
    )
