const { concurrently } = require('concurrently');

const { commands, result } = concurrently(
  [
    // Raw mode gives Expo the terminal, for its QR code and interactive keys.
    { name: 'app', command: ['expo start dev', ...process.argv.slice(2)].join(' '), raw: true },
    { name: 'server', command: 'npm run --silent dev:server', prefixColor: 'magenta' },
  ],
  { prefix: 'name', successCondition: 'command-app' },
);

const [app, server] = commands;

// Expo reads Ctrl-C as a key, so the server gets no signal. The app outlives a failed server.
app.close.subscribe(() => server.kill('SIGTERM'));

result.catch(() => {
  process.exitCode = 1;
});
