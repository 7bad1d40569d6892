"""The header locator, the header crop and the reader as TensorFlow operations."""

from collections.abc import Sequence

import numpy as np
import tensorflow as tf

from recognizer.constants import FRAME_SIZE
from recognizer.export.weights import LayerWeights, Weights, iterate_layers
from recognizer.name import architecture
from recognizer.name.architecture import HEADER_HEIGHT, HEADER_WIDTH, LOCATOR_GRID_SIZE, Layer

# Multiplies the cell logits, so that with two cards in view the stronger one is chosen.
CELL_SHARPNESS = 4


def apply_stack(inputs: tf.Tensor, stack: Sequence[Layer], layers: LayerWeights) -> tf.Tensor:
    for layer in stack:
        weight, bias = next(layers)
        padding = "SAME"
        if layer.stride != (1, 1):
            rows, columns = layer.padding
            inputs = tf.pad(inputs, [(0, 0), (rows, rows), (columns, columns), (0, 0)])
            padding = "VALID"
        outputs = tf.nn.conv2d(inputs, weight, layer.stride, padding, dilations=layer.dilation)
        inputs = tf.nn.relu(outputs + bias)
    return inputs


def apply_head(inputs: tf.Tensor, layers: LayerWeights) -> tf.Tensor:
    """Apply the final 1x1 convolution and flatten the positions."""
    weight, bias = next(layers)
    return tf.reshape(tf.nn.conv2d(inputs, weight, 1, "VALID") + bias, (-1, len(bias)))


def locate_header(frame: tf.Tensor, weights: Weights) -> tf.Tensor:
    """Return the header's centre, half-width and half-height as three (x, y) rows, in pixels."""
    layers = iterate_layers(weights, "locator")
    reduction = FRAME_SIZE // architecture.LOCATOR_INPUT_SIZE
    reduced_frame = tf.nn.avg_pool2d(frame, reduction, reduction, "VALID")
    outputs = apply_head(apply_stack(reduced_frame, architecture.LOCATOR_LAYERS, layers), layers)
    rows, columns = np.divmod(np.arange(LOCATOR_GRID_SIZE**2), LOCATOR_GRID_SIZE)
    origins = np.zeros((len(rows), 6), np.float32)
    origins[:, :2] = (np.column_stack([columns, rows]) + 0.5) * FRAME_SIZE / LOCATOR_GRID_SIZE
    geometries = outputs[:, 1:] * (architecture.LOCATOR_OUTPUT_SCALE * FRAME_SIZE) + origins
    cell_weights = tf.nn.softmax(outputs[:, 0] * CELL_SHARPNESS)
    return tf.reshape(tf.reduce_sum(geometries * cell_weights[:, None], 0), (3, 2))


def crop_header(frame: tf.Tensor, geometry: tf.Tensor) -> tf.Tensor:
    """Sample the parallelogram `geometry` from `frame` by bilinear interpolation."""
    columns = np.linspace(-1, 1, HEADER_WIDTH, dtype=np.float32)[None, :, None]
    rows = np.linspace(-1, 1, HEADER_HEIGHT, dtype=np.float32)[:, None, None]
    points = geometry[0] + columns * geometry[1] + rows * geometry[2]
    points = tf.clip_by_value(tf.reshape(points, (-1, 2)), 0, FRAME_SIZE - 2)
    floors = tf.floor(points)
    fractions = points - floors
    indices = tf.cast(floors[:, 1] * FRAME_SIZE + floors[:, 0], tf.int32)
    pixels = tf.reshape(frame, (-1, 3))
    top_left, top_right, bottom_left, bottom_right = (
        tf.gather(pixels, indices + offset) for offset in (0, 1, FRAME_SIZE, FRAME_SIZE + 1)
    )
    top = top_left + (top_right - top_left) * fractions[:, :1]
    bottom = bottom_left + (bottom_right - bottom_left) * fractions[:, :1]
    return tf.reshape(top + (bottom - top) * fractions[:, 1:], (1, HEADER_HEIGHT, HEADER_WIDTH, 3))


def read_characters(frame: tf.Tensor, weights: Weights) -> tf.Tensor:
    """Return the character probabilities of the normalised `frame`, as (step, character)."""
    header = crop_header(frame, locate_header(frame, weights))
    layers = iterate_layers(weights, "reader")
    features = apply_stack(header, architecture.READER_IMAGE_LAYERS, layers)
    columns = tf.nn.max_pool2d(features, (features.shape[1], 1), 1, "VALID")
    features = apply_stack(columns, architecture.READER_SEQUENCE_LAYERS, layers)
    return tf.nn.softmax(apply_head(features, layers))
