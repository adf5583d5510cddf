// Serves MockPass on a free loopback port, prints the port, and exits when standard input closes.
// The package's own command listens on all interfaces.
const { app } = require('@opengovsg/mockpass/app');

const server = app.listen(0, '127.0.0.1', () => console.log(server.address().port));
process.stdin.on('end', () => process.exit()).resume();
