import { MAX_MESSAGE_LENGTH, supportReplyForm, supportStatus, type SupportStatus } from '@toptan/contract/support';
import { Option } from 'commander';
import { wholeNumberArgument } from '../cli/arguments';
import { report, type Commands, type OperatorConsole } from '../cli/console';
import { pageOption, reportPage } from '../cli/lists';
import { argumentOf } from '../cli/schema-argument';
import { formatTime } from '../cli/time';
import {
  addMessage,
  listRequests,
  readThread,
  requestRecord,
  setStatus,
  threadRecord,
  type ThreadRecord,
} from './threads';

function reportThread(io: OperatorConsole, thread: ThreadRecord): void {
  const { id, subject, status, name, email, orderNumber, messages } = thread;
  const about = orderNumber === null ? '' : `, about order ${orderNumber}`;
  // Lines after the first are indented, so that a buyer's text can't pass for a heading from staff.
  const parts = [
    `Request ${id} (${status}): ${subject}\nFrom ${name} <${email}>${about}`,
    ...messages.map(({ from, at, text }) => `${formatTime(at)} ${from}\n${text}`),
  ];
  report(io, threadRecord.encode(thread), parts.map((part) => part.replaceAll('\n', '\n  ')).join('\n\n'));
}

export const supportCommands: Commands = (program, io) => {
  const support = program.command('support').description("answer buyers' support requests");

  support
    .command('list')
    .description('list requests, last changed first')
    .addOption(new Option('--status <status>', 'which ones').choices([...supportStatus.options, 'all']).default('open'))
    .addOption(pageOption())
    .action(async ({ status, page }: { status: SupportStatus | 'all'; page: number }) => {
      const requests = await listRequests((await io.market()).db, status === 'all' ? {} : { status }, page);
      reportPage(io, requests, requestRecord, {
        Id: (request) => request.id,
        Status: (request) => request.status,
        Changed: (request) => formatTime(request.updatedAt),
        From: (request) => request.name,
        Order: (request) => request.orderNumber,
        Subject: (request) => request.subject,
      });
    });

  support
    .command('show')
    .description('print a request with its messages')
    .argument('<id>', "the request's id", wholeNumberArgument)
    .action(async (id: number) => reportThread(io, await readThread((await io.market()).db, id)));

  support
    .command('reply')
    .description('answer a request')
    .argument('<id>', "the request's id", wholeNumberArgument)
    .argument(
      '<text>',
      'the answer, in quotes',
      argumentOf(supportReplyForm.shape.text, `Write 1 to ${MAX_MESSAGE_LENGTH} characters.`),
    )
    .action(async (id: number, text: string) =>
      reportThread(io, await addMessage(await io.market(), id, 'staff', text)),
    );

  support
    .command('close')
    .description('close a request, until the buyer writes again')
    .argument('<id>', "the request's id", wholeNumberArgument)
    .action(async (id: number) => {
      const { db, now } = await io.market();
      await setStatus(db, id, 'closed', now());
      report(io, threadRecord.encode(await readThread(db, id)), `Request ${id} is closed.`);
    });
};
