import { createServer } from "node:http";

import express, { type Request, type Response } from "express";

import { FaultInjector } from "../network/faults";
import { listenOnLoopback, LOOPBACK_HOST } from "../network/listen";
import { SAMPLE_ARTICLES, SAMPLE_EDITIONS } from "./works";

/** One HTTP server that answers as Open Library's Books API and Crossref's works API do. */
export async function startScholarlyStandIn() {
  const editions = new Map(Object.entries(SAMPLE_EDITIONS));
  const articles = new Map(Object.entries(SAMPLE_ARTICLES));
  const requests: { url: string; userAgent: string | undefined }[] = [];
  const faults = new FaultInjector();

  function sendEditions(request: Request, response: Response): void {
    const entries = String(request.query.bibkeys)
      .split(",")
      .map((bibkey) => [bibkey, editions.get(bibkey.replace(/^ISBN:/, ""))]);
    response.json(Object.fromEntries(entries.filter(([, edition]) => edition)));
  }

  function sendArticle(request: Request<{ doi: string }>, response: Response): void {
    const message = articles.get(request.params.doi.toLowerCase());
    if (message) response.json({ status: "ok", "message-type": "work", message });
    else response.status(404).type("text").send("Resource not found.");
  }

  const app = express();
  app.use((request, response, next) => {
    requests.push({ url: request.url, userAgent: request.get("User-Agent") });
    return faults.runExchange(
      { protocol: "http", name: `${request.method} ${request.path}`, query: {}, body: null },
      {
        // A lookup changes nothing, so there is only a reply to send.
        execute: () => undefined,
        sendReply: () => next(),
        sendFailure: (status) => response.sendStatus(status),
        disconnect: () => response.destroy(),
      }
    );
  });
  app.get("/api/books", sendEditions);
  app.get("/works/:doi", sendArticle);

  const listener = await listenOnLoopback(createServer(app));
  const url = `http://${LOOPBACK_HOST}:${listener.port}`;
  return {
    environment: { OPEN_LIBRARY_URL: url, CROSSREF_URL: url },
    articles,
    requests,
    faults,
    close: listener.close,
  };
}
