import { emailSchema, MAX_PASSWORD_LENGTH } from '@margenfox/contract';
import { z } from 'zod';
import { countAttempt } from '../access/attempts.ts';
import {
  createPasswordLink,
  emailOfLink,
  setPassword,
} from '../access/passwords.ts';
import type { Context } from '../context.ts';
import type { App } from '../http/app.ts';
import { PUBLIC } from '../http/guard.ts';
import { emailField, sendConsentPage } from './connectPages.ts';
import { languageOf, sendPage, textsFor, type Page } from './page.ts';
import type { Texts } from './texts.ts';

const MIN_PASSWORD_LENGTH = 10;

// Loose, so that the link's `lang` is kept.
const querystring = z.looseObject({ token: z.string() });

function addressPage(
  texts: Texts,
  purpose: 'signUp' | 'reset',
  email = '',
): Page {
  return {
    ...texts[purpose],
    form: { fields: [emailField(texts, email)], submit: texts.sendLink },
  };
}

function passwordPage(texts: Texts, email: string): Page {
  const label = texts.newPassword(MIN_PASSWORD_LENGTH);
  return {
    ...texts.setPassword(email),
    form: {
      fields: [
        {
          name: 'password',
          label,
          type: 'password',
          autocomplete: 'new-password',
        },
      ],
      submit: texts.savePassword,
    },
  };
}

function usedLinkPage(texts: Texts): Page {
  return {
    ...texts.linkUsed,
    link: { label: texts.newLink, url: '/reset-password' },
  };
}

/** Signing up and resetting are one flow, so neither shows whether an address has an account. */
export function passwordPages(app: App, context: Context): void {
  const { db } = context;

  for (const [path, purpose] of [
    ['/sign-up', 'signUp'],
    ['/reset-password', 'reset'],
  ] as const) {
    app.get(path, { config: PUBLIC }, (request, reply) =>
      sendPage(reply, addressPage(textsFor(request), purpose)),
    );

    app.post(
      path,
      { config: PUBLIC, schema: { body: z.object({ email: z.string() }) } },
      async (request, reply) => {
        const texts = textsFor(request);
        const email = emailSchema.safeParse(request.body.email).data;
        if (!email) {
          return sendPage(reply.status(422), {
            ...addressPage(texts, purpose, request.body.email),
            error: texts.invalidEmail,
          });
        }
        await countAttempt(db, 'mailsFromOneCaller', [request.ip]);
        await countAttempt(db, 'mail', [email, request.ip]);

        const token = await createPasswordLink(context, email);
        await context.mailer.send({
          to: email,
          ...texts.mail(
            `${context.publicUrl}/password?token=${token}&lang=${languageOf(request)}`,
          ),
        });
        return sendPage(reply, texts.linkSent(email));
      },
    );
  }

  app.get(
    '/password',
    { config: PUBLIC, schema: { querystring } },
    async (request, reply) => {
      const texts = textsFor(request);
      const email = await emailOfLink(context, request.query.token);
      return email
        ? sendPage(reply, passwordPage(texts, email))
        : sendPage(reply.status(410), usedLinkPage(texts));
    },
  );

  app.post(
    '/password',
    {
      config: PUBLIC,
      schema: { querystring, body: z.object({ password: z.string() }) },
    },
    async (request, reply) => {
      const texts = textsFor(request);
      const { token } = request.query;
      const { password } = request.body;
      const email = await emailOfLink(context, token);
      if (
        email &&
        (password.length < MIN_PASSWORD_LENGTH ||
          password.length > MAX_PASSWORD_LENGTH)
      ) {
        const error = texts.passwordLength(
          MIN_PASSWORD_LENGTH,
          MAX_PASSWORD_LENGTH,
        );
        return sendPage(reply.status(422), {
          ...passwordPage(texts, email),
          error,
        });
      }

      const userId = await setPassword(
        context,
        token,
        password,
        languageOf(request),
      );
      if (!userId) {
        return sendPage(reply.status(410), usedLinkPage(texts));
      }
      const seller = await db
        .selectFrom('sellers')
        .select('id')
        .where('userId', '=', userId)
        .executeTakeFirst();
      return seller
        ? sendPage(reply, texts.passwordSaved)
        : sendConsentPage(context, reply, userId);
    },
  );
}
