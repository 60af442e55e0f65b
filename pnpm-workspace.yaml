nodeLinker: hoisted
# Any script installs first, so one command works on a fresh clone.
verifyDepsBeforeRun: install
# Their binaries come as ordinary packages, so the install scripts have nothing to do.
ignoredBuiltDependencies:
  - esbuild
  - unrs-resolver
