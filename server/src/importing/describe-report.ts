import { describeLines, firstFew } from './faults';
import type { ImportReport } from './import-file';

const figure = (count: number): string => count.toLocaleString('en');

export function describeReport(report: ImportReport): string {
  const { storesCreated, ignoredColumns, skippedLines, variantsWithoutStock, brandsFilled } = report;
  return [
    report.dryRun && 'Dry run: nothing was written. The import would do this.',
    `Rows read: ${figure(report.rows)}`,
    `Products: ${figure(report.productsAdded)} added, ${figure(report.productsUpdated)} updated, ` +
      `${figure(report.productsUnchanged)} unchanged`,
    `Variants: ${figure(report.variantsAdded)} added, ${figure(report.variantsUpdated)} updated`,
    storesCreated.length > 0 && `Stores created: ${firstFew(storesCreated)}`,
    brandsFilled > 0 && `Brands filled in from titles: ${figure(brandsFilled)}`,
    variantsWithoutStock > 0 &&
      `New variants that are sold out for want of a stock figure: ${figure(variantsWithoutStock)}`,
    ignoredColumns.length > 0 && `Columns not read: ${ignoredColumns.join(', ')}`,
    skippedLines.length > 0 && `${describeLines(skippedLines)}: skipped as a note, a total or the header again`,
  ]
    .filter(Boolean)
    .join('\n');
}
