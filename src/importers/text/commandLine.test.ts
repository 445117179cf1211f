import {parseClusterName} from './commandLine';

function parseHostName(hostName) {
  return parseClusterName(`kafka-topics.sh --bootstrap-server ${hostName}:9092`);
}

test.each([
  ['broker-1.example.com', 'broker-2.example.com'],
  ['kafka01-prod', 'kafka02-prod'],
  ['b-1.main.example.com', 'b-3.main.example.com'],
])('%s and %s are brokers of one cluster', (firstHost, secondHost) => {
  expect(parseHostName(firstHost)).toBe(parseHostName(secondHost));
});

test.each([
  ['kafka-dc1', 'kafka-dc2'],
  ['kafka-us-east-1.example.com', 'kafka-us-east-2.example.com'],
  ['pkc-11111.example.com', 'pkc-22222.example.com'],
])('%s and %s are different clusters', (firstHost, secondHost) => {
  expect(parseHostName(firstHost)).not.toBe(parseHostName(secondHost));
});

test.each(['localhost', '192.0.2.1', 'ip-10-0-1-5.ec2.internal'])('%s names no cluster', host => {
  expect(parseHostName(host)).toBeNull();
});
