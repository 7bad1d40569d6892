"""Scoring of every creature name against the reader's output, as TensorFlow operations.

The CTC forward algorithm needs one iteration per reader step. Collapsing repeated characters
first makes the transitions independent of the name, so that one matrix product per character
position advances all names at once.
"""

from collections.abc import Sequence

import numpy as np
import tensorflow as tf

from recognizer.constants import CLASS_COUNT
from recognizer.name.architecture import READER_STEP_COUNT
from recognizer.name.lexicon import CreatureName, encode_text

# The probabilities of skipping a character that was read, reading a wrong one, and missing one.
INSERTION_PROBABILITY = 0.05
SUBSTITUTION_PROBABILITY = 2e-3
DELETION_PROBABILITY = 2e-4
MAXIMUM_GAP_STEPS = 9
# The prior probability of a character under the hypothesis that the text is not a name.
CHARACTER_PRIOR = 0.1
MINIMUM_SCORE = -40.0


def compute_emissions(probabilities: tf.Tensor) -> tuple[tf.Tensor, tf.Tensor]:
    """Return where each character starts, as (character, step), and the log of no start."""
    characters = probabilities[:, 1:]
    starts = characters * (1 - tf.pad(characters[:-1], [(1, 0), (0, 0)]))
    any_start = tf.reduce_sum(starts, 1)
    emissions = tf.transpose(starts) + SUBSTITUTION_PROBABILITY * any_start + DELETION_PROBABILITY
    return emissions / CHARACTER_PRIOR, tf.math.log(
        tf.maximum(1 - any_start, INSERTION_PROBABILITY)
    )


def score_spellings(probabilities: tf.Tensor, spellings: Sequence[Sequence[int]]) -> tf.Tensor:
    """Return the log-likelihood ratio of each of `spellings`, which are sorted longest first."""
    emissions, log_skips = compute_emissions(probabilities)
    steps = np.arange(READER_STEP_COUNT)
    # gaps[t, s] is the distance from a character at step s to the next one at step t.
    gaps = steps[:, None] - steps[None]
    through_step = tf.reduce_sum(log_skips * (gaps >= 0).astype(np.float32), 1)
    before_step = through_step - log_skips
    is_allowed = ((gaps > 0) & (gaps <= MAXIMUM_GAP_STEPS)).astype(np.float32)
    transitions = tf.exp(tf.minimum(before_step[:, None] - through_step, 0)) * is_allowed
    endings = tf.exp(through_step[-1] - through_step)

    likelihoods = []
    arrivals = tf.exp(before_step)
    for position in range(len(spellings[0])):
        characters = [spelling[position] - 1 for spelling in spellings if len(spelling) > position]
        forward = arrivals * tf.gather(emissions, characters)
        unfinished_count = sum(len(spelling) > position + 1 for spelling in spellings)
        if unfinished_count < len(characters):
            likelihoods.append(tf.reduce_sum(forward[unfinished_count:] * endings, 1))
        arrivals = tf.matmul(forward[:unfinished_count], transitions, transpose_b=True)
    return tf.maximum(tf.math.log(tf.concat(likelihoods[::-1], 0)), MINIMUM_SCORE)


def score_creatures(probabilities: tf.Tensor, names: Sequence[CreatureName]) -> tf.Tensor:
    """Return the score of each class's best name; "no creature" gets `MINIMUM_SCORE`."""
    names = sorted(names, key=lambda name: -len(encode_text(name.text)))
    scores = score_spellings(probabilities, [encode_text(name.text) for name in names])
    name_indices: list[list[int]] = [[] for _ in range(CLASS_COUNT)]
    for index, name in enumerate(names):
        name_indices[name.creature_id].append(index)
    column_count = max(map(len, name_indices))
    table = [indices + [len(names)] * (column_count - len(indices)) for indices in name_indices]
    return tf.reduce_max(tf.gather(tf.concat([scores, [MINIMUM_SCORE]], 0), table), 1)
