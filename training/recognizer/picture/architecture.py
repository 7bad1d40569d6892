"""The MobileNetV2 layer table, shared by the PyTorch model and the TensorFlow graph."""

from dataclasses import dataclass

FEATURE_COUNT = 1280
# Expansion factor, output channels, block count and first stride of each group.
BLOCK_GROUPS = (
    (1, 16, 1, 1),
    (6, 24, 2, 2),
    (6, 32, 3, 2),
    (6, 64, 4, 2),
    (6, 96, 3, 1),
    (6, 160, 3, 2),
    (6, 320, 1, 1),
)


@dataclass(frozen=True)
class Convolution:
    input_channels: int
    output_channels: int
    kernel_size: int = 1
    stride: int = 1
    is_depthwise: bool = False
    has_activation: bool = True


@dataclass(frozen=True)
class Block:
    convolutions: tuple[Convolution, ...]
    is_residual: bool = False


def list_blocks() -> list[Block]:
    """Return the stem, the 17 inverted residual blocks and the final convolution."""
    channels = 32
    blocks = [Block((Convolution(3, channels, 3, 2),))]
    for expansion, output_channels, block_count, first_stride in BLOCK_GROUPS:
        for stride in [first_stride] + [1] * (block_count - 1):
            hidden_channels = channels * expansion
            convolutions = (
                Convolution(channels, hidden_channels),
                Convolution(hidden_channels, hidden_channels, 3, stride, is_depthwise=True),
                Convolution(hidden_channels, output_channels, has_activation=False),
            )
            is_residual = stride == 1 and channels == output_channels
            blocks.append(Block(convolutions if expansion > 1 else convolutions[1:], is_residual))
            channels = output_channels
    return [*blocks, Block((Convolution(channels, FEATURE_COUNT),))]
