name: chatterdex-export
channels: [conda-forge]
dependencies:
  - python=3.12
  - tensorflow-cpu=2.19
  - numpy=2.5
  - pillow=12.3
