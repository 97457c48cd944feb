const NOT_READABLE = ['common.errors.fileMissing', 'common.errors.fileDamaged'];

/** Whether a file failed to open because it has yet to arrive by sync, or is damaged. */
export const isUnreadableFile = (error) => NOT_READABLE.includes(error.messageKey);
