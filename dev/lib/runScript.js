/** Runs a script's main function. A failure prints its message, without a stack, and sets the exit code to 1. */
function runScript(main) {
  main().catch((error) => {
    console.error(error.message);
    process.exitCode = 1;
  });
}

module.exports = { runScript };
