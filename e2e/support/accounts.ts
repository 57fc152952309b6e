// Accounts of the demo hospital.

/** Grace Okafor, Cardiology. */
export const NURSE = 'g.okafor';
/** Samuel Ortiz, ICU. */
export const OTHER_WARD_NURSE = 's.ortiz';
/** Hanna Lindqvist, head of Cardiology. */
export const WARD_APPROVER = 'h.lindqvist';
/** Mei Chen, who is also an approver. */
export const ADMINISTRATOR = 'm.chen';
/** Yusuf Demir, who is also an engineer. */
export const SECOND_ADMINISTRATOR = 'y.demir';
/** Daniel Reyes. */
export const ENGINEER = 'd.reyes';
/** Ruth Adeyemi, head of the equipment department. */
export const EQUIPMENT_APPROVER = 'r.adeyemi';
