import type { Feature } from '../platform/serve';
import { addBudget, addCompany, listCompanies, readCompanyDetail } from './companies';
import { confirmList } from './confirm';
import { addDraft, discardDraft, forgetOldDrafts } from './drafts';
import { listLists, loadList, readListDetail } from './lists';
import { resultsFile } from './results';
import { readRows } from './rows';
import { sendGiftLists } from './send';

export const companyGiftsFeature: Feature = {
  routes(serve, context) {
    const { db } = context;
    serve('GET /operator/companies', ({ query }) => listCompanies(db, query.cursor));
    serve('POST /operator/companies', ({ caller, body }) => addCompany(context, caller, body.name));
    serve('GET /operator/companies/:id', ({ params }) => readCompanyDetail(db, params.id));
    serve('POST /operator/companies/:id/budget', ({ caller, params, body }) =>
      addBudget(context, caller, params.id, body),
    );

    serve('GET /operator/companies/:id/gift-lists', ({ params, query }) =>
      listLists(db, params.id, query.cursor),
    );
    serve('POST /operator/companies/:id/gift-lists', async ({ request, params, query }) =>
      readListDetail(context, await addDraft(context, request, params.id, query.occasion)),
    );
    serve('GET /operator/gift-lists/:id', ({ params }) => readListDetail(context, params.id));
    serve('DELETE /operator/gift-lists/:id', ({ params }) => discardDraft(context, params.id));
    serve('GET /operator/gift-lists/:id/rows', async ({ params, query }) =>
      readRows(context, await loadList(db, params.id), query),
    );

    serve('GET /operator/gift-lists/:id/results', async ({ params, query, reply }) => {
      const file = resultsFile(context, await loadList(db, params.id), query.language);
      await reply
        .type('text/csv; charset=utf-8')
        .header('content-disposition', 'attachment; filename="results.csv"')
        .send(file);
    });

    serve('POST /operator/gift-lists/:id/confirm', async ({ caller, params, body }) => {
      await confirmList(context, caller, params.id, body.expectedAmount);
      return readListDetail(context, params.id);
    });
  },
  jobs: [sendGiftLists, forgetOldDrafts],
};
