import { startBackstage } from './backstage';

const { url, settings, controls } = await startBackstage(JSON.parse(process.argv[2]!));

process.on('message', ({ id, name, args }) => {
  controls[name](...args).then(
    (result) => process.send!({ id, result }),
    (error) => process.send!({ id, error: String(error.cause ?? error.stack) }),
  );
});
process.on('disconnect', () => process.exit());
process.send!({ url, settings, names: Object.keys(controls) });
