"""The header locator and the character reader."""

from collections.abc import Sequence

from torch import Tensor, nn

from recognizer.name import architecture
from recognizer.name.architecture import Layer
from recognizer.name.lexicon import ALPHABET
from recognizer.picture.model import normalise_images


def create_stack(input_channels: int, layers: Sequence[Layer]) -> nn.Sequential:
    stack = nn.Sequential()
    for layer in layers:
        convolution = nn.Conv2d(
            input_channels,
            layer.output_channels,
            layer.kernel_size,
            layer.stride,
            layer.padding,
            layer.dilation,
            bias=False,
        )
        stack.append(
            nn.Sequential(convolution, nn.BatchNorm2d(layer.output_channels), nn.ReLU(True))
        )
        input_channels = layer.output_channels
    return stack


class HeaderLocator(nn.Module):
    def __init__(self) -> None:
        super().__init__()
        self.layers = create_stack(3, architecture.LOCATOR_LAYERS)
        channels = architecture.LOCATOR_LAYERS[-1].output_channels
        self.head = nn.Conv2d(channels, architecture.LOCATOR_OUTPUT_COUNT, 1)

    def forward(self, frames: Tensor) -> Tensor:
        """Return the outputs of each grid cell, as (batch, cell, output)."""
        outputs: Tensor = self.head(self.layers(normalise_images(frames)))
        return outputs.flatten(2).transpose(1, 2)


class NameReader(nn.Module):
    def __init__(self) -> None:
        super().__init__()
        image_layers = architecture.READER_IMAGE_LAYERS
        sequence_layers = architecture.READER_SEQUENCE_LAYERS
        self.image_layers = create_stack(3, image_layers)
        self.sequence_layers = create_stack(image_layers[-1].output_channels, sequence_layers)
        self.head = nn.Conv2d(sequence_layers[-1].output_channels, len(ALPHABET), 1)

    def forward(self, headers: Tensor) -> Tensor:
        """Return character log-probabilities, as (batch, step, character)."""
        columns = self.image_layers(normalise_images(headers)).max(2, keepdim=True).values
        logits: Tensor = self.head(self.sequence_layers(columns))
        return logits.flatten(2).transpose(1, 2).log_softmax(2)
