import { once } from 'node:events';
import { createServer } from 'node:http';

import { createWeatherClient } from '../../../mobile-app/services/weather/index.js';

async function askServer(respond) {
  const requests = [];
  const server = createServer((request, response) => {
    requests.push(request.url);
    respond(response);
  }).listen(0, '127.0.0.1');
  await once(server, 'listening');
  const weather = await createWeatherClient(`http://127.0.0.1:${server.address().port}/`).get(45.52312, -122.67654);
  server.close().closeAllConnections();
  return { weather, requests };
}

it('tells the server the place only to a tenth of a degree, and reads its forecast', async () => {
  const forecast = { current: { time: '2027-03-10T17:30', temperature_2m: 0, weather_code: 73 } };
  expect(await askServer((response) => response.end(JSON.stringify(forecast)))).toEqual({
    weather: { tempC: 0, condition: 'snow' },
    requests: ['/v1/forecast?latitude=45.5&longitude=-122.7&current=temperature_2m,weather_code'],
  });
});

it.each([
  ['refuses', (response) => response.writeHead(400).end('{"error":true,"reason":"no"}')],
  ['has no reading', (response) => response.end('{"current":{"temperature_2m":null,"weather_code":null}}')],
  ['is a sign-in page', (response) => response.end('<html>')],
  ['drops the connection', (response) => response.destroy()],
])('leaves the weather blank when the server %s', async (_, respond) => {
  expect((await askServer(respond)).weather).toBeNull();
});

it('leaves it blank when no server is named', async () => {
  expect(await createWeatherClient(undefined).get(1, 2)).toBeNull();
});
