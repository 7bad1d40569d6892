"""Lighting, lens and sensor effects."""

import cv2
import numpy as np

from recognizer.constants import Array, Random
from recognizer.scenes.primitives import (
    blend_images,
    create_solid_image,
    multiply_image,
    sample_noise,
)


def add_glare(random: Random, image: Array) -> Array:
    """Add the reflection of a lamp on foil, a sleeve or a screen."""
    opacity = np.clip(sample_noise(random, image.shape, 4) * 0.25, 0, 0.6)
    return blend_images(image, create_solid_image(image.shape, (255, 255, 255)), opacity)


def add_motion_blur(random: Random, image: Array, length: int) -> Array:
    kernel = np.zeros((length, length), np.float32)
    offset = int(random.integers(length))
    cv2.line(kernel, (0, offset), (length - 1, length - 1 - offset), (1,))
    return cv2.filter2D(image, -1, (kernel if random.random() < 0.5 else kernel.T) / kernel.sum())


def add_finger(random: Random, image: Array) -> Array:
    """Cover part of `image` with a skin-coloured ellipse that enters from the edge."""
    size = image.shape[0]
    angle = random.uniform(0, 2 * np.pi)
    centre = (size * (0.5 + 0.45 * np.array([np.cos(angle), np.sin(angle)]))).astype(int).tolist()
    axes = (round(size * random.uniform(0.15, 0.3)), round(size * random.uniform(0.05, 0.1)))
    colour = (np.array([235, 185, 155]) * random.uniform(0.4, 1.05)).tolist()
    return cv2.ellipse(image, centre, axes, np.degrees(angle), 0, 360, colour, -1, cv2.LINE_AA)


def apply_camera_effects(random: Random, image: Array, maximum_blur: float = 1) -> Array:
    """Simulate a phone camera; `maximum_blur` is the largest Gaussian sigma in pixels."""
    if random.random() < 0.4:
        image = multiply_image(image, 1 + 0.1 * sample_noise(random, image.shape, 3))
    if random.random() < 0.15:
        image = add_glare(random, image)
    exposure = random.uniform(0.35, 0.7) if random.random() < 0.08 else random.uniform(0.72, 1.12)
    warmth = random.normal(0.015, 0.045) * np.array([1, 0, -1])
    gains = exposure * (1 + warmth + random.normal(0, 0.015, 3))
    image = cv2.transform(image, np.column_stack([np.diag(gains), [random.uniform(-8, 14)] * 3]))
    if random.random() < 0.08:
        image = add_motion_blur(random, image, 2 * round(maximum_blur) + 1)
    elif random.random() < 0.4:
        image = cv2.GaussianBlur(image, (0, 0), random.uniform(0.3, maximum_blur))
    if random.random() < 0.3:
        noise = random.standard_normal(image.shape[:2], np.float32) * float(random.uniform(1, 6))
        image = cv2.add(image, cv2.merge([noise] * 3), dtype=cv2.CV_8U)
    return image
