// Names a missing Python prerequisite in one line. The server itself checks PostgreSQL and Redis.
const { spawnSync } = require('node:child_process');

const { error, status } = spawnSync('poetry', [
  '-C',
  'server',
  'run',
  'python',
  '-c',
  'import flask',
]);

if (error) {
  console.error('Poetry is not installed. See https://python-poetry.org/docs/#installation.');
  process.exit(1);
}
if (status !== 0) {
  console.error("The server's packages are not installed. Run: poetry -C server install");
  process.exit(1);
}
