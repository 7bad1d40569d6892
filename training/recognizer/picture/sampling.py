"""Weighted sampling of training scenes for the picture branch."""

from collections import Counter
from collections.abc import Sequence

import numpy as np
import torch
from torch import Tensor

from recognizer.constants import NO_CREATURE, Array, Random
from recognizer.data.cache import CachedImage, ImageLabel
from recognizer.scenes.backgrounds import BackgroundSampler
from recognizer.scenes.composition import SceneComposer

# These subsets cover all generations. Each creature gets the same total weight from them.
BALANCED_SUBSET_WEIGHTS = {
    "official": 6.0,
    "home": 3.5,
    "pokemon_go": 2.0,
    "pocket": 1.6,
    "shuffle_face": 1.2,
    "black_white": 1.2,
    "platinum": 1.0,
    "heartgold": 1.0,
    "scarlet_violet": 1.0,
    "pokemon_sleep": 1.0,
    "brilliant_diamond": 0.7,
    "x_y": 0.7,
    "showdown": 0.4,
}
ALTERNATE_FORM_WEIGHT = 0.3
# The share of each group in a batch. The collected groups are mostly first generation.
GROUP_SHARES = {
    "balanced": 0.745,
    "picture": 0.115,
    "toy": 0.035,
    "drawing": 0.045,
    "none": 0.035,
    "other_franchise": 0.025,
}


def get_group(label: ImageLabel) -> str:
    if label.subset == "other_franchise_toy_or_card":
        return "other_franchise"
    if label.creature_id == NO_CREATURE:
        return "none"
    return "balanced" if label.subset in BALANCED_SUBSET_WEIGHTS else label.domain


def compute_probabilities(labels: Sequence[ImageLabel]) -> Array:
    """Return the probability of drawing each of `labels`."""
    groups = np.array([get_group(label) for label in labels])
    creature_ids = np.array([label.creature_id for label in labels])
    variant_counts = Counter(labels)
    weights = np.array(
        [
            BALANCED_SUBSET_WEIGHTS.get(label.subset, 1)
            * (ALTERNATE_FORM_WEIGHT if label.is_alternate_form else 1)
            / variant_counts[label] ** 0.5
            for label in labels
        ]
    )
    is_balanced = groups == "balanced"
    creature_totals = np.bincount(creature_ids[is_balanced], weights[is_balanced])
    weights[is_balanced] /= creature_totals[creature_ids[is_balanced]]
    for group, share in GROUP_SHARES.items():
        weights[groups == group] *= share / weights[groups == group].sum()
    return np.asarray(weights / weights.sum())


class SceneSampler:
    def __init__(self, images: Sequence[CachedImage], random: Random) -> None:
        self.images = images
        self.random = random
        self.backgrounds = BackgroundSampler(images)
        self.probabilities = compute_probabilities([image.label for image in images])

    def compose_batch(self, images: Sequence[CachedImage], size: int) -> tuple[Tensor, Tensor]:
        """Return one uint8 scene for each of `images`, and the creature ids."""
        composer = SceneComposer(self.backgrounds, self.random, size)
        scenes = np.stack([composer.compose_scene(image) for image in images])
        return torch.from_numpy(scenes), torch.tensor([image.label.creature_id for image in images])

    def sample_batch(self, batch_size: int, size: int) -> tuple[Tensor, Tensor]:
        indices = self.random.choice(len(self.images), batch_size, p=self.probabilities)
        return self.compose_batch([self.images[index] for index in indices], size)
