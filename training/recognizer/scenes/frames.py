"""Full-size camera frames of unmodified images, for calibration and evaluation."""

from recognizer.constants import FRAME_SIZE, Array, Random
from recognizer.scenes.backgrounds import BackgroundSampler
from recognizer.scenes.camera import apply_camera_effects
from recognizer.scenes.primitives import paste_image, sample_placement


def compose_frame(random: Random, backgrounds: BackgroundSampler, image: Array) -> Array:
    """Show `image` in front of a room; an RGBA cutout is first printed on a backdrop."""
    if image.shape[2] == 4:
        placement = sample_placement(random, image.shape, FRAME_SIZE, random.uniform(0.6, 0.95))
        image = paste_image(backgrounds.sample_backdrop(random, FRAME_SIZE), image, placement)
    placement = sample_placement(random, image.shape, FRAME_SIZE, random.uniform(0.72, 1))
    frame = paste_image(backgrounds.sample_surroundings(random, FRAME_SIZE), image, placement)
    return apply_camera_effects(random, frame, maximum_blur=1.5)
