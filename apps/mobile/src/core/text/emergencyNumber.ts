/** Europe's number, which mobile networks in most other countries connect too. */
export const INTERNATIONAL_EMERGENCY_NUMBER = '112';

/** The regions whose usual number is another. Where each service has its own, it is the police's. */
// prettier-ignore
const REGIONS_BY_NUMBER = {
  '911': `AG AI AR AS AW BB BM BQ BS BZ CA CR CW DO EC ET FJ FM GD GU GY HN JO KN KY LR MH MP MX PA
    PH PR PW PY SA SV TC TO TV US UY VE VG VI`,
  '999': `AC AE BD BH BW CK DM FK GB GG GH HK IM JE KE LC MO MS MU MW MY NU QA SB SC SD SG SH SL SO
    SS SZ TT UG VC WS ZM ZW`,
  '000': 'AU CC CX NF',
  '17': 'BF BL DJ GF GP KM MF ML MR NC NE PF PM SN TD WF',
  '102': 'AM KG MN UZ',
  '110': 'BO CN GT IR JP TW',
  '117': 'CF CG CM GM GW KH MG TG',
  '119': 'AF JM LK MV MZ',
  '113': 'VN', '122': 'BA EG', '191': 'LA TH', '199': 'MM',
  '15': 'PK', '19': 'EH MA', '100': 'IL NP PS', '104': 'IQ', '105': 'PE', '106': 'CU', '111': 'CI NZ',
  '114': 'HT', '115': 'SR', '118': 'NI', '123': 'CO', '132': 'CV', '133': 'CL', '190': 'BR',
  '194': 'YE', '197': 'TN', '993': 'BN', '1730': 'GA', '9999': 'OM', '10111': 'NA',
};

export function emergencyNumber(region: string | null): string {
  const entry = Object.entries(REGIONS_BY_NUMBER).find(([, regions]) =>
    regions.split(/\s+/).includes(region ?? '')
  );
  return entry?.[0] ?? INTERNATIONAL_EMERGENCY_NUMBER;
}
