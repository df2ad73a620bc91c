import {expect, it} from 'vitest';

import {resolveRedirectUrl} from './redirect_urls.ts';

const SETTINGS = {webClientUrl: 'https://chat.example.org/app/', ssoRedirectUrls: ['https://other.example.org/client', 'org.example.app:/']};

it.each([
    'https://chat.example.org/app/sign-in?state=1',
    'chancery://sign-in?state=1',
    'https://other.example.org/client',
    'https://other.example.org/client/#/home',
    'org.example.app:/callback',
])('allows %s', (url) => {
    expect(resolveRedirectUrl(url, SETTINGS)).toBe(url);
});

it.each([
    'https://chat.example.org.example.com/app/',
    'https://chat.example.org@example.com/app/',
    'https://user@chat.example.org/app/',
    'https://chat.example.org:8443/app/',
    'http://chat.example.org/app/',
    'https://chat.example.org/app/../media/',
    'https://other.example.org/client-test',
    'chancery2://sign-in',
    'javascript:alert(1)',
    '/app/',
])('refuses %s', (url) => {
    expect(() => resolveRedirectUrl(url, SETTINGS)).toThrow('CHANCERY_SSO_REDIRECT_URLS');
});
