import type { Day, DayRange } from '@insights/domain/calendar';
import { XMLBuilder } from 'fast-xml-parser';

const builder = new XMLBuilder({ ignoreAttributes: false, attributeNamePrefix: '@' });

function exportRequest(type: string, id: string, variables: object, definition?: object): string {
  const xml: string = builder.build({
    ENVELOPE: {
      HEADER: { VERSION: 1, TALLYREQUEST: 'Export', TYPE: type, ID: id },
      BODY: { DESC: { STATICVARIABLES: { SVEXPORTFORMAT: '$$SysName:XML', ...variables }, TDL: definition } },
    },
  });
  // A line break in a company's name survives only as a reference.
  return xml.replace(/[\r\n]/g, (mark) => `&#${mark.charCodeAt(0)};`);
}

function collectionRequest(id: string, collection: object, variables: object = {}): string {
  const definition = { TDLMESSAGE: { COLLECTION: { '@NAME': id, '@ISMODIFY': 'No', ...collection } } };
  return exportRequest('Collection', id, variables, definition);
}

/** Tally misreads a date with hyphens, and gives no error. */
function dateVariable(day: Day): object {
  return { '@TYPE': 'Date', '#text': day.replaceAll('-', '') };
}

export function companiesRequest(): string {
  return collectionRequest('InsightsCompanies', {
    TYPE: 'Company',
    FETCH: 'NAME, GUID, BOOKSFROM',
    COMPUTE: 'EduMode : $$LicenseInfo:IsEducationalMode',
  });
}

export function groupsRequest(company: string): string {
  const groups = { TYPE: 'Group', FETCH: 'NAME, PARENT, ISREVENUE, ISDEEMEDPOSITIVE' };
  return collectionRequest('InsightsGroups', groups, { SVCURRENTCOMPANY: company });
}

export function balanceSheetRequest(company: string, { from, to }: DayRange): string {
  return exportRequest('Data', 'Balance Sheet', {
    SVCURRENTCOMPANY: company,
    SVFROMDATE: dateVariable(from),
    SVTODATE: dateVariable(to),
  });
}
