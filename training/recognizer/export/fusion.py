"""Combination of the views and the name scores, and its calibration."""

from collections.abc import Mapping

import numpy as np
import tensorflow as tf

from recognizer.constants import CLASS_COUNT, NO_CREATURE, Array

type FusionParameters = Mapping[str, tf.Tensor]

FIT_STEP_COUNT = 300
FIT_LEARNING_RATE = 0.05


def fuse_branches(
    view_logits: tf.Tensor, name_scores: tf.Tensor, parameters: FusionParameters
) -> tf.Tensor:
    """Return logits from `view_logits` (frame, view, class) and `name_scores` (frame, class)."""
    # A view that misses the creature is unsure or reports no creature, and gets a low weight.
    confidences = tf.reduce_max(tf.nn.softmax(view_logits)[..., 1:], 2)
    view_weights = tf.nn.softmax(parameters["view_bias"] + parameters["view_gain"] * confidences)
    picture_logits = tf.reduce_sum(view_logits * view_weights[..., None], 1)
    # The evidence is zero for an unreadable name, which leaves the picture branch in control.
    name_evidence = tf.nn.relu(name_scores + parameters["name_offset"]) * parameters["name_gain"]
    is_no_creature = (np.arange(CLASS_COUNT) == NO_CREATURE).astype(np.float32)
    class_bias = parameters["no_creature_bias"] * is_no_creature
    return picture_logits * parameters["picture_gain"] + name_evidence + class_bias


def fit_fusion(view_logits: Array, name_scores: Array, creature_ids: Array) -> dict[str, Array]:
    """Return the parameters that minimise the cross-entropy of `creature_ids`."""
    parameters = {
        "view_bias": tf.Variable(tf.zeros(view_logits.shape[1])),
        "view_gain": tf.Variable(1.0),
        "picture_gain": tf.Variable(1.0),
        "name_offset": tf.Variable(5.0),
        "name_gain": tf.Variable(0.7),
        "no_creature_bias": tf.Variable(0.0),
    }
    variables = list(parameters.values())
    optimiser = tf.keras.optimizers.Adam(FIT_LEARNING_RATE)
    for _ in range(FIT_STEP_COUNT):
        with tf.GradientTape() as tape:
            logits = fuse_branches(view_logits, name_scores, parameters)
            loss = tf.reduce_mean(
                tf.nn.sparse_softmax_cross_entropy_with_logits(creature_ids, logits)
            )
        optimiser.apply(tape.gradient(loss, variables), variables)
    return {name: variable.numpy() for name, variable in parameters.items()}
