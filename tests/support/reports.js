import Papa from 'papaparse';

export const csvRows = (bytes) => Papa.parse(bytes.toString(), { header: true, skipEmptyLines: true }).data;

export async function exportAs(agency, request, member = agency.supervisor) {
  const { base64, ...file } = await agency.callAs(member, 'exportReport', request);

  return { ...file, bytes: Buffer.from(base64, 'base64') };
}
