const { spawnSync } = require('node:child_process');
const path = require('node:path');

function runPython(code, stdio) {
	const serverDirectory = path.join(__dirname, '../../server');
	const python = path.join(serverDirectory, '.venv/bin/python');
	return spawnSync(python, ['-c', code], { cwd: serverDirectory, stdio }).status === 0;
}

if (!runPython('import aiosmtpd, apiflask', 'ignore')) {
	console.error('The server’s packages are missing: run `npm run server:install` first.');
	process.exit(1);
}

// Prints its own sentence when MySQL is unreachable.
if (!runPython('from dev.database import *; create_database(build_database_url())', 'inherit')) {
	process.exit(1);
}
