import { i18n } from '../../../i18n';

function isActiveAdministrator(member) {
  return member.active && member.role === 'admin';
}

export function isLastAdministrator(member, staff) {
  return (
    isActiveAdministrator(member) &&
    staff.filter(isActiveAdministrator).length === 1
  );
}

/** @returns {'email' | 'phone' | 'any'} The identifiers that `office` can send a sign-in code to. */
export function getIdentifierKind(office) {
  return office?.signInMethods.length === 1 ? office.signInMethods[0] : 'any';
}

/** Refuses an identifier that could never sign in. The server checks its format. */
export function getIdentifierRules(identifierKind) {
  return {
    validate: identifier => {
      const method = identifier.includes('@') ? 'email' : 'phone';
      const isAccepted =
        identifier.trim() !== '' && ['any', method].includes(identifierKind);
      return (
        isAccepted ||
        i18n.t(`admin.staff.identifiers.${identifierKind}.invalid`)
      );
    },
  };
}
