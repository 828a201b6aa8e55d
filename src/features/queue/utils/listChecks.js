const ageCheckNamesByTypeCode = { KTP: 'adultAge', KIA: 'childAge' };

/**
 * Lists the automatic checks that apply to `typeCode`.
 * @returns {{ name: 'birthDate' | 'adultAge' | 'childAge' | 'duplicate', isFlagged: boolean }[]}
 */
export function listChecks(autoCheck, typeCode) {
  const ageCheckName = ageCheckNamesByTypeCode[typeCode];
  return [
    { name: 'birthDate', isFlagged: !autoCheck.nikFormat },
    ageCheckName && { name: ageCheckName, isFlagged: !autoCheck.ageOk },
    { name: 'duplicate', isFlagged: autoCheck.duplicateOpen },
  ].filter(Boolean);
}
