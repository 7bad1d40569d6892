name: chatterdex-train
channels: [conda-forge]
dependencies:
  - python=3.12
  - pytorch-cpu=2.10
  - py-opencv=4.13=headless*
  - numpy=2.5
  - pillow=12.3
  - librsvg=2.62
  - mypy=1.20
  - ruff=0.16
