import type { Commands } from '../cli/console';

export const serveCommands: Commands = (program, io) => {
  program
    .command('serve')
    .description('migrate the database, then serve the API and the app')
    .action(async () => {
      // Loaded here so that the other commands start without the HTTP server's modules.
      const [{ buildApp }, { serveUntilStopped }] = await Promise.all([import('./app'), import('./listen')]);
      const market = await io.market();
      await serveUntilStopped(await buildApp(market), market);
    });
};
