/** Records terms signed on 1 March 2026, so a private client can cancel until 15 March. */
export function signHireTerms(owner, job, values = {}) {
  return owner.createRecord('hireTerms', {
    jobId: job.id,
    method: 'paper',
    signedAt: '2026-03-01T10:00:00Z',
    ...values,
  });
}

/** Creates unsigned terms and returns them with the client's link as `url`. */
export async function sendHireTerms(owner, job, values = {}) {
  const terms = await owner.createRecord('hireTerms', { jobId: job.id, method: 'online', ...values });
  const { url } = await owner.runAction('hireTerms', terms.id, 'send');
  return { ...terms, url };
}
