export * from './complaintMail';
export * from './inspectorate';
