import { expect, it } from 'vitest';
import { findInviteLink, parseServer } from './addresses';

it.each([
  [' Plan.Example.com ', 'https://plan.example.com'],
  ['HTTPS://plan.example.com:443/app/projects/', 'https://plan.example.com'],
  ['plan.example.com:8443', 'https://plan.example.com:8443'],
  ['http://192.168.1.20:3000/', 'http://192.168.1.20:3000'],
  ['', null],
  ['my server', null],
  ['ana@example.com', null],
  ['ftp://plan.example.com', null],
])('reads the address %j as %j', (typed, server) => {
  expect(parseServer(typed)).toBe(server);
});

it.each([
  ['https://plan.example.com/app/join/ABCD2345', 'https://plan.example.com', 'ABCD2345'],
  ['Join us:\nhttps://plan.example.com/app/join/abcd-2345. Thanks', 'https://plan.example.com', 'abcd-2345'],
  ['Join us (https://plan.example.com/app/join/ABCD2345)', 'https://plan.example.com', 'ABCD2345'],
  ['Join us: https://plan.example.com/app/join#ABCD2345.', 'https://plan.example.com', 'ABCD2345'],
  ['weekboard://app/join#ABCD2345', null, 'ABCD2345'],
  ['plan.example.com/app/join/ABCD2345', 'https://plan.example.com', 'ABCD2345'],
  ['weekboard://app/join/ABCD2345', null, 'ABCD2345'],
  ['/app/join/ABCD2345', null, 'ABCD2345'],
])('finds the invite in %j', (text, server, code) => {
  expect(findInviteLink(text)).toEqual({ server, code });
});

it('finds no link in a bare code or address', () => {
  expect(findInviteLink('ABCD 2345')).toBeNull();
  expect(findInviteLink('https://plan.example.com/app/projects')).toBeNull();
});
