import { XMLBuilder, XMLParser } from 'fast-xml-parser';
import iconv from 'iconv-lite';

const CHARSET = 'ISO-8859-9';
export const XML_CONTENT_TYPE = `text/xml; charset=${CHARSET}`;

const builder = new XMLBuilder();
/** Values stay text: the code `00` is not the number 0. */
const parser = new XMLParser({ parseTagValue: false });

export const writeXml = (document: object): Buffer<ArrayBuffer> =>
  Buffer.from(iconv.encode(`<?xml version="1.0" encoding="${CHARSET}"?>${builder.build(document)}`, CHARSET));

export const readXml = (bytes: Buffer): unknown => parser.parse(iconv.decode(bytes, CHARSET));
