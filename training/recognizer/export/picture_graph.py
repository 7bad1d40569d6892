"""The picture branch as TensorFlow operations."""

from dataclasses import dataclass

import tensorflow as tf

from recognizer.constants import CLASS_COUNT
from recognizer.export.weights import LayerWeights, Weights, iterate_layers
from recognizer.picture.architecture import Convolution, list_blocks

VIEW_SIZE = 128


@dataclass(frozen=True)
class View:
    """A square crop of the frame, in pixels."""

    left: int
    top: int
    side: int
    is_mirrored: bool = False


VIEWS = (
    View(0, 0, 448),
    View(40, 40, 368, is_mirrored=True),
    View(88, 88, 272),
    View(104, 40, 240, is_mirrored=True),
)


def crop_view(frame: tf.Tensor, view: View) -> tf.Tensor:
    crop = frame[:, view.top : view.top + view.side, view.left : view.left + view.side]
    # Bilinear resizing does not low-pass filter, so the last halving is an average.
    crop = tf.image.resize(crop, (2 * VIEW_SIZE, 2 * VIEW_SIZE))
    crop = tf.nn.avg_pool2d(crop, 2, 2, "VALID")
    return tf.reverse(crop, [2]) if view.is_mirrored else crop


def apply_convolution(inputs: tf.Tensor, layer: Convolution, layers: LayerWeights) -> tf.Tensor:
    weight, bias = next(layers)
    strides = [1, layer.stride, layer.stride, 1]
    if layer.is_depthwise:
        outputs = tf.nn.depthwise_conv2d(inputs, weight.swapaxes(2, 3), strides, "SAME") + bias
    else:
        outputs = tf.nn.conv2d(inputs, weight, strides, "SAME") + bias
    return tf.nn.relu6(outputs) if layer.has_activation else outputs


def classify_views(frame: tf.Tensor, weights: Weights) -> tf.Tensor:
    """Return the logits of each view of the normalised `frame`, as (view, class)."""
    layers = iterate_layers(weights, "picture")
    features = tf.concat([crop_view(frame, view) for view in VIEWS], 0)
    for block in list_blocks():
        block_inputs = features
        for layer in block.convolutions:
            features = apply_convolution(features, layer, layers)
        if block.is_residual:
            features += block_inputs
    weight, bias = next(layers)
    pooled = tf.reduce_mean(features, (1, 2), keepdims=True)
    return tf.reshape(tf.nn.conv2d(pooled, weight, 1, "VALID") + bias, (len(VIEWS), CLASS_COUNT))
