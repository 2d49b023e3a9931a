<!doctype html>
<title>The website's SQLite with no app, so that a test can stop mid-transaction</title>
<link rel="icon" href="data:," />
<div id="notice"></div>
<script type="module">
  import { createBrowserSql } from '../../../../apps/web/src/sqlite/storage';

  window.storage = createBrowserSql();
</script>
