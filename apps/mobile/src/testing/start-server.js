// The screen tests talk to the real server, which runs beside Jest as a process of its own.
const { fork } = require('node:child_process');
const { once } = require('node:events');

module.exports = async () => {
  const server = fork(`${__dirname}/serve-company.mts`, { execArgv: ['--import=tsx'] });
  const [company] = await Promise.race([once(server, 'message'), once(server, 'exit')]);
  process.env.TEST_COMPANY = JSON.stringify(company);
  server.unref();
  server.channel?.unref();
};
