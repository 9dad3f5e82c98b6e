// Starts the development server. When it cannot, it prints the cause and leaves the app running.
import { spawn, spawnSync } from 'node:child_process';

const python = ['-C', 'server', 'run', 'python'];
const check = spawnSync('poetry', [...python, '-c', 'import django, uvicorn'], { stdio: 'ignore' });

if (check.error) {
  console.log('Server not started: install Poetry 2, then run `poetry -C server install`.');
} else if (check.status !== 0) {
  console.log('Server not started: run `poetry -C server install` (needs Poetry 2).');
} else {
  const server = spawn('poetry', [...python, '-m', 'dev.serve'], { stdio: 'inherit' });
  process.on('SIGINT', () => server.kill('SIGTERM'));
  process.on('SIGTERM', () => server.kill('SIGTERM'));
}
