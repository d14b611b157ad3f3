import { Refusal } from '../refusal';
import { digestOf, newCode, tidyCode } from '../tokens';

const CODE_LENGTH = 12;

export interface OneTimeCode {
  code: string;
  expiresAt: number;
}

export const newOneTimeCode = (expiresAt: number): OneTimeCode => ({ code: newCode(CODE_LENGTH), expiresAt });

export const digestOfCode = (typed: string): string => digestOf(tidyCode(typed));

export const wrongCode = (): Refusal => new Refusal('WRONG_CODE', 'This code is wrong, used or expired');
