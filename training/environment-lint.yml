# mypy checks the code against the type information of PyTorch, OpenCV, NumPy and Pillow.
name: chatterdex-lint
channels: [conda-forge]
dependencies:
  - python=3.12
  - pytorch-cpu=2.10
  - py-opencv=4.13=headless*
  - numpy=2.5
  - pillow=12.3
  - mypy=1.20
  - ruff=0.16
