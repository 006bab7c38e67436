import { startInMemoryServer } from './http-server';

startInMemoryServer(Number(process.env.PORT ?? 8080)).then(({ url }) =>
  console.log(
    `In-memory server on ${url}. Sign-in codes: ${url}/dev/verification-code?email=`,
  ),
);
