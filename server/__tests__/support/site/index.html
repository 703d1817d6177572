<!doctype html>
<title>The app</title>
