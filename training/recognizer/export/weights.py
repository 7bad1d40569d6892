"""Access to the folded convolutions in weights.npz."""

from collections.abc import Iterator, Mapping

from recognizer.constants import Array

type Weights = Mapping[str, Array]
type LayerWeights = Iterator[tuple[Array, Array]]


def iterate_layers(weights: Weights, network: str) -> LayerWeights:
    """Yield the weight and bias of each convolution of `network`, in execution order."""
    index = 0
    while f"{network}_weight_{index}" in weights:
        yield weights[f"{network}_weight_{index}"], weights[f"{network}_bias_{index}"]
        index += 1
