import {once} from 'node:events';
import {createServer, type ServerResponse} from 'node:http';

type Answer = (response: ServerResponse) => unknown;

/** A server on this machine for each test of the file that calls this. */
export function loopbackServer() {
  let answer: Answer;
  const http = createServer((request, response) => {
    server.requests.push(request.url);
    answer(response);
  });
  const server = {
    origin: '',
    requests: [] as string[],
    answerWith: (next: Answer) => (answer = next),
    stop() {
      http.closeAllConnections();
      return new Promise(resolve => http.close(resolve));
    },
  };

  beforeEach(async () => {
    await once(http.listen(0, '127.0.0.1'), 'listening');
    server.origin = `http://127.0.0.1:${http.address().port}`;
    server.requests = [];
  });
  afterEach(server.stop);

  return server;
}
