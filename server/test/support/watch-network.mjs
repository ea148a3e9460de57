// Preloaded into a server, it prints each host that the process looks up or connects to. It changes nothing.
import dns from 'node:dns';
import { createServer } from 'node:http';
import { Socket } from 'node:net';

const report = (host, how) => process.stderr.write(`network: ${host} ${how}\n`);
let how = 'connect';

// Every TCP client comes through here: fetch, http, TLS, PostgreSQL and mail.
const { connect } = Socket.prototype;
Socket.prototype.connect = function (...args) {
  const [first, second] = args.flat();
  const isPipe = typeof first === 'string' || (first.path && !first.port);
  if (!isPipe) report(first.host ?? (typeof second === 'string' ? second : 'localhost'), how);
  return connect.apply(this, args);
};

for (const api of [dns, dns.promises]) {
  for (const name of ['lookup', 'resolve', 'resolve4', 'resolve6']) {
    const original = api[name];
    api[name] = (host, ...rest) => {
      report(host, name);
      return original(host, ...rest);
    };
  }
}

// Shows that the watch works, on a listener of its own.
const own = createServer((_, response) => response.end());
await new Promise((resolve) => own.listen(0, '127.0.0.1', resolve));
how = 'self-check';
await fetch(`http://127.0.0.1:${own.address().port}`);
how = 'connect';
own.close();
