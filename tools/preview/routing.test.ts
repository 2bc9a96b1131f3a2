import { routeSockets } from './routing';

const OTHER_HOSTS = ['198.51.100.7', '192.0.3.10', '126.255.255.255', '128.0.0.1', '0.0.0.0'];

function dial(hosts, allowsOtherHosts = false) {
  const seen = { site: [], tcp: [], blocked: [], events: [] };
  const dialler =
    (name) =>
    ({ host }) =>
      void seen[name].push(host);
  const note = () => seen.events.push('event');
  const openSocket = routeSockets({
    site: dialler('site'),
    tcp: dialler('tcp'),
    allowsOtherHosts,
    onFirstBlocked: (host) => seen.blocked.push(host),
  });
  const events = { onOpen: note, onFailure: note, onData: note, onEnd: note };
  hosts.forEach((host) => openSocket({ host, port: 502 }, 1000, events));
  return seen;
}

test.each([false, true])('keeps the site in memory and dials loopback (flag: %s)', (flag) => {
  expect(dial(['192.0.2.10', '192.0.2.255', '127.0.0.1', '127.9.8.7'], flag)).toMatchObject({
    site: ['192.0.2.10', '192.0.2.255'],
    tcp: ['127.0.0.1', '127.9.8.7'],
    blocked: [],
  });
});

test('leaves other hosts silent, and says so once', () => {
  expect(dial(OTHER_HOSTS)).toEqual({ site: [], tcp: [], blocked: [OTHER_HOSTS[0]], events: [] });
});

test('dials other hosts once they are allowed', () => {
  expect(dial(OTHER_HOSTS, true)).toMatchObject({ tcp: OTHER_HOSTS, blocked: [] });
});
