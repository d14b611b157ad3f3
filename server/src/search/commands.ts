import { report, table, type Commands } from '../cli/console';
import type { SynonymGroup } from './synonyms';

const wireForm = ({ id, phrases }: SynonymGroup): object => ({ id: String(id), phrases });
const line = ({ phrases }: SynonymGroup): string => phrases.join(' = ');

export const searchCommands: Commands = (program, io) => {
  const synonym = program.command('synonym').description('keep the words that search treats as the same');

  synonym
    .command('add')
    .description('make words or quoted phrases find each other')
    .argument('<phrases...>', 'such as: şarjlı akülü')
    .action(async (phrases: string[]) => {
      const { addSynonyms } = await import('./synonyms');
      const group = await addSynonyms((await io.market()).db, phrases);
      report(io, wireForm(group), `Synonym ${group.id}: ${line(group)}`);
    });

  synonym
    .command('list')
    .description('list the synonyms')
    .action(async () => {
      const { listSynonyms } = await import('./synonyms');
      const groups = await listSynonyms((await io.market()).db);
      report(
        io,
        groups.map(wireForm),
        table(
          ['Id', 'Synonyms'],
          groups.map((group) => [group.id, line(group)]),
        ),
      );
    });

  synonym
    .command('remove')
    .description('remove a group of synonyms')
    .argument('<id-or-phrase>', 'its id, or one of its phrases')
    .action(async (idOrPhrase: string) => {
      const { removeSynonyms } = await import('./synonyms');
      const groups = await removeSynonyms((await io.market()).db, idOrPhrase);
      report(io, groups.map(wireForm), groups.map((group) => `Removed: ${line(group)}`).join('\n'));
    });
};
