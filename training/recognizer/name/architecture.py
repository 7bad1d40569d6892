"""Layer tables and geometry of the name branch, shared by PyTorch and TensorFlow."""

from dataclasses import dataclass

LOCATOR_INPUT_SIZE = 112
LOCATOR_GRID_SIZE = 14
# Per cell: a logit, the offset to the header's centre, and its half-width and half-height vectors.
LOCATOR_OUTPUT_COUNT = 7
# The geometry outputs are in units of this fraction of the frame.
LOCATOR_OUTPUT_SCALE = 0.1

# The header as fractions of the card's width and height.
HEADER_LEFT, HEADER_RIGHT = 0.02, 0.82
HEADER_TOP, HEADER_BOTTOM = -0.005, 0.135
HEADER_WIDTH, HEADER_HEIGHT = 256, 48
READER_STRIDE = 4
READER_STEP_COUNT = HEADER_WIDTH // READER_STRIDE


@dataclass(frozen=True)
class Layer:
    """A convolution with symmetric padding, BatchNorm and ReLU. Pairs are (height, width)."""

    output_channels: int
    stride: tuple[int, int] = (1, 1)
    dilation: tuple[int, int] = (1, 1)
    kernel_size: tuple[int, int] = (3, 3)

    @property
    def padding(self) -> tuple[int, int]:
        return self.kernel_size[0] // 2 * self.dilation[0], self.kernel_size[
            1
        ] // 2 * self.dilation[1]


LOCATOR_LAYERS = (
    Layer(16, (2, 2)),
    Layer(24, (2, 2)),
    Layer(48, (2, 2)),
    Layer(48),
    Layer(48, dilation=(2, 2)),
    Layer(48, dilation=(4, 4)),
    Layer(48),
)
# The maximum over the rows joins the two parts, so the name may be at any height in the header.
READER_IMAGE_LAYERS = (
    Layer(16, (2, 2)),
    Layer(32, (2, 2)),
    Layer(32),
    Layer(56, (2, 1)),
    Layer(80),
)
READER_SEQUENCE_LAYERS = (
    Layer(128, kernel_size=(1, 3)),
    Layer(128, kernel_size=(1, 3), dilation=(1, 2)),
    Layer(128, kernel_size=(1, 3), dilation=(1, 3)),
)
